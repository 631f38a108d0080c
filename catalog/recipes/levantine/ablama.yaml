title: أبلما
aliases: [قبلما, كوسا أبلمة, Ablama]
about: كوسا لبنانية محشوة باللحم والصنوبر، تُحمَّر ثم تُطهى في صلصة الطماطم.
course: main
serves: 5
minutes: {prep: 45, cook: 55}
equipment: [حفارة كوسا]
picture: stuffed red
steps:
- do: نقطع أعناق الكوسا ونحفرها دون أن نثقبها، ثم نجففها.
  add: [zucchini 1.2 kg (صغيرة)]
  skill: [core]
- do: نحمّر اللحم والبصل مع الصنوبر والبهارات والملح 12 دقيقة، ونحشو به الكوسا.
  add: [minced-beef 400 g, onion 1 (مفروم), pine-nut 40 g optional, seven-spice 1.5 tsp, salt 0.75 tsp]
  timer: 12
  skill: [brown, stuff]
  cue: لا أثر للون الوردي.
- do: نحمّرها في الزيت 8 دقائق مع التقليب.
  add: [vegetable-oil 4 tbsp]
  timer: 8
  skill: [pan-fry]
  cue: تتبقع بلون ذهبي.
- do: نضيف الطماطم المصفاة والماء والقرفة والملح، ونطهوها مغطاة على نار هادئة 30 دقيقة.
  add: [passata 500 g, water 1.5 cup, cinnamon 0.25 tsp, salt 1 tsp]
  timer: 30
  skill: [simmer]
  cue: تطرى الكوسا وتثخن الصلصة.
