title: طاجين القرع الأخضر بالزعتر
aliases: [اللحم بالكرعة والزعتر, طاجين السلاوي, Zucchini and Thyme Tagine]
about: طاجين صيفي خفيف يُفرك الزعتر البري فوق قرعه في آخر الطهي.
course: main
serves: 4
minutes: {prep: 15, cook: 115}
picture: tagine green
steps:
- do: نقلّب اللحم مع البصل والثوم وزيت الزيتون والبهارات والملح على نار متوسطة 10 دقائق.
  add: [bone-in-lamb 900 g, onion 1 (مفروم), garlic 3, olive-oil 4 tbsp, ground-ginger 1 tsp, turmeric 1 tsp, black-pepper 0.5 tsp, salt 1.25 tsp]
  timer: 10
  skill: [brown]
  cue: يذبل البصل.
- do: نضيف الطماطم والماء، ونطهو تحت الغطاء على نار هادئة 80 دقيقة.
  add: [tomato 1 (مبشورة), water 450 ml]
  timer: 80
  skill: [stew]
  cue: يطرى اللحم ويقل المرق.
- do: نرصّ الكوسا فوق اللحم ونغطيها 15 دقيقة.
  add: [zucchini 800 g (أنصاف طولية) ]
  timer: 15
  cue: تبدأ الكوسا تلين.
- do: نفرك الزعتر البري فوقها، ونكمل دون غطاء 10 دقائق.
  add: [dried-thyme 2 tsp]
  timer: 10
  cue: يتبخر ماء الكوسا ويثخن المرق.
