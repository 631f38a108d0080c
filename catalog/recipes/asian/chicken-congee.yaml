title: كونجي الدجاج
aliases: [عصيدة الأرز الصينية, جوك, Chicken Congee]
about: فطور جنوب الصين، أرز قليل يُطهى في ماء كثير حتى يذوب.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 75}
picture: porridge white
steps:
- do: نغسل الأرز ونضعه مع الماء والزنجبيل حتى يغلي، ثم نطهوه على نار هادئة بغطاء موارب 60 دقيقة مع التحريك أحيانًا.
  add: [jasmine-rice 180 g, water 2 l, ginger 20 g (خيوط)]
  timer: 60
  skill: [simmer]
  cue: تتفتح الحبات ويصير القوام كثيفًا.
- do: نقلّب الدجاج مع النشا والملح والزيت.
  add: [chicken-thigh 350 g (شرائح رقيقة بلا عظم), cornstarch 2 tsp, salt 1.5 tsp, vegetable-oil 2 tsp]
- do: نسقط الشرائح متفرقة في القدر ونطهوها 8 دقائق.
  timer: 8
  cue: لا أثر للون الوردي.
- do: نغرفه ونرشه بالفلفل الأبيض والبصل الأخضر.
  add: [white-pepper 0.25 tsp, green-onion 2]
