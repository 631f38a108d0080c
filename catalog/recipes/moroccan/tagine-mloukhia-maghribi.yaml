title: طاجين البامية المغربي
aliases: [طاجين الملوخية الفاسي, اللحم بالملوخية, Moroccan Okra Tagine]
about: يسمي المغاربة البامية ملوخية، ويطبخونها في فاس ومكناس بمرق الزنجبيل مع قليل من الطماطم.
course: main
serves: 4
minutes: {prep: 20, cook: 120}
picture: tagine green
steps:
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [veal 800 g (قطع), onion 1 (مفروم), garlic 4, olive-oil 4 tbsp, ground-ginger 1.5 tsp, turmeric 1 tsp, black-pepper 0.5 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الطماطم والماء، ونطهو تحت الغطاء على نار هادئة 85 دقيقة.
  add: [tomato 2 (مبشورة), water 600 ml]
  timer: 85
  skill: [stew]
  cue: يطرى اللحم.
- do: نقلّم أعناق البامية دون أن نفتح قرونها.
  add: [okra 500 g (صغيرة)]
- do: نضيف البامية والكزبرة الخضراء، ونطهو 25 دقيقة ونهزّ القدر بدل التحريك.
  add: [cilantro 0.5 (مفرومة)]
  timer: 25
  cue: تلين البامية وتبقى قرونها سليمة.
