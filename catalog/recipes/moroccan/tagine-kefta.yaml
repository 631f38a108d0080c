title: طاجين الكفتة بالبيض
aliases: [كفتة مكاورة, طاجين كفتة ومطيشة, Kefta Tagine with Eggs]
about: كرات كفتة في حجم الكرز تنضج في صلصة الطماطم، وتُؤكل من الطاجين نفسه.
course: main
labels: [classic]
serves: 4
minutes: {prep: 25, cook: 41}
equipment: [طاجين أو مقلاة بغطاء]
picture: tagine red ball
steps:
- do: نطهو الطماطم مع الثوم وزيت الزيتون والبابريكا والملح على نار متوسطة إلى هادئة 20 دقيقة.
  group: للصلصة
  add: [tomato 800 g (مبشورة), garlic 3 (مهروس), olive-oil 3 tbsp, paprika 1 tsp, salt 0.5 tsp]
  timer: 20
  skill: [reduce]
  cue: تثخن الصلصة.
- do: نعجن اللحم بالبصل والبقدونس والبهارات والملح، ونشكّله كرات صغيرة.
  group: للكفتة
  add: [minced-beef 500 g, onion 0.5 (مبشور ومعصور), parsley 0.5 (مفروم), cumin 1.5 tsp, paprika 1.5 tsp, black-pepper 0.25 tsp, salt 0.75 tsp]
  skill: [shape-balls]
- do: نضع الكرات في الصلصة، ونغطيها ونطهوها 15 دقيقة مع قلبها مرة.
  timer: 15
  skill: [simmer]
  cue: لا أثر للون الوردي داخل الكرة.
- do: نكسر البيض بين الكرات، ونغطي الطاجين 6 دقائق أخرى.
  add: [egg 4 optional]
  timer: 6
  cue: يتماسك البياض تمامًا.
