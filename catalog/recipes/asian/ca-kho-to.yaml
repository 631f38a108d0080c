title: سمك فيتنامي بالكراميل
aliases: [كا خو تو, Ca Kho To]
about: طبق دلتا الميكونغ، يُطهى في قدر فخار بكراميل مالح وفلفل كثير.
course: main
serves: 4
minutes: {prep: 15, cook: 45, wait: 20}
picture: stew dark
steps:
- do: نتبل سمك السلور بصلصة السمك والشالوت والثوم والفلفل الأسود 20 دقيقة.
  add: [catfish 700 g (شرائح بالعظم), fish-sauce 3 tbsp, shallot 2, garlic 3, black-pepper 1 tsp]
  wait: 20
  skill: [marinate]
- do: نذيب السكر في الزيت على نار متوسطة 4 دقائق.
  add: [sugar 3 tbsp, vegetable-oil 1 tbsp]
  timer: 4
  skill: [caramel]
  cue: يصير بنيًا محمرًا.
- do: نضع السمك بحذر ونقلبه، ونضيف ماء جوز الهند والفلفل الحار، ونطهوه بغطاء موارب على نار هادئة 40 دقيقة.
  add: [coconut-water 300 ml, birds-eye-chili 2]
  timer: 40
  skill: [simmer]
  cue: تصير الصلصة لزجة قليلة.
- do: ننثر البصل الأخضر ونقدمه مع الأرز المطبوخ.
  add: [green-onion 2, cooked-rice 600 g optional]
