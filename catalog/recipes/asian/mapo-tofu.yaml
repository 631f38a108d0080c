title: مابو توفو
aliases: [توفو صيني حار, Mapo Tofu]
about: توفو طري في صلصة حمراء من مدينة تشنغدو، يخدّر فلفلها اللسان.
course: main
serves: 3
minutes: {prep: 10, cook: 15}
picture: stew red square
steps:
- do: نسخّن مكعبات التوفو في ماء يغلي برفق دقيقتين ونصفيها.
  add: [tofu 500 g (طري)]
  timer: 2
  skill: [blanch]
  cue: تتماسك المكعبات.
- do: نحمّر اللحم المفروم في الزيت 5 دقائق.
  add: [minced-beef 150 g, vegetable-oil 3 tbsp]
  timer: 5
  skill: [brown]
  cue: يجف ولا أثر للون الوردي.
- do: نضيف معجون الفول الحار والثوم والزنجبيل ونقلّب دقيقة.
  add: [doubanjiang 2 tbsp, garlic 3 (مفروم), ginger 10 g (مفروم)]
  timer: 1
  cue: يحمر الزيت.
- do: نضيف الماء والتوفو ونطهو على نار هادئة 6 دقائق، ونحرّك فيها النشا مذابًا في قليل من الماء البارد قبل النهاية.
  add: [water 250 ml, cornstarch 1 tbsp]
  timer: 6
  skill: [simmer, thicken]
  cue: تلتصق الصلصة بالتوفو.
- do: نرش فلفل سيشوان والبصل الأخضر.
  add: [sichuan-pepper 1 tsp (مطحون), green-onion 2]
