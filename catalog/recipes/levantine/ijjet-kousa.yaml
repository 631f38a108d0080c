title: عجة الكوسا
aliases: [عجة لب الكوسا, Ijjet Kousa]
about: عجة لبنانية تُصنع من لب الكوسا مع النعناع.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 18, wait: 10}
picture: fritters green disc
steps:
- do: نبشر الكوسا ونخلطها بالملح، ونتركها 10 دقائق ثم نعصرها.
  add: [zucchini 500 g, salt 1 tsp]
  wait: 10
  skill: [grate]
- do: نخلطها بالبيض والدقيق والبصل الأخضر والنعناع والفلفل الأسود.
  add: [egg 4, flour 60 g or chickpea-flour, green-onion 4 (مفروم), mint 0.5 (مفروم), black-pepper 0.5 tsp]
  skill: [mix-batter]
- do: نقليها أقراصًا في الزيت على نار متوسطة 3 دقائق لكل وجه.
  add: [vegetable-oil 5 tbsp]
  timer: 3
  skill: [pan-fry]
  cue: تصير ذهبية متماسكة.
