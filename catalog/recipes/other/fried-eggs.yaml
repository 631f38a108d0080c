title: بيض مقلي
aliases: [بيض عيون, Fried Eggs, Sunny Side Up Eggs]
about: بيض عيون يُغطى في المقلاة فينضج وجهه دون أن يُقلب.
course: breakfast
labels: [classic]
serves: 1
minutes: {prep: 2, cook: 6}
equipment: [مقلاة غير لاصقة بغطاء]
picture: eggs white
steps:
- do: نسخّن الزبدة في المقلاة على نار متوسطة دقيقة.
  add: [butter 10 g or olive-oil 2 tsp]
  timer: 1
  cue: تذوب وترغي دون أن تسمرّ.
- do: نكسر كل بيضة في فنجان، ثم نزلقها إلى المقلاة ونتركها دقيقة.
  add: [egg 2]
  timer: 1
  skill: [pan-fry]
  cue: تبيضّ الأطراف وتثبت.
- do: نخفض النار ونغطي المقلاة 4 دقائق.
  timer: 4
  cue: لا يبقى بياض شفاف ويتماسك الصفار. الصفار السائل لا يناسب الصغار والحوامل وكبار السن وضعاف المناعة.
- do: نرش الملح والفلفل الأسود، ونقدمه ساخنًا مع الخبز.
  add: [salt pinch, black-pepper pinch, pita 1 optional or gluten-free-bread]
