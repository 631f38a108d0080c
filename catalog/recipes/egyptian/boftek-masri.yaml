title: بفتيك مصري
aliases: [بوفتيك, لحمة بانيه, Egyptian Boftek]
about: شرائح بتلو تُدق حتى ترق وتُتبّل بالبصل، ثم تُقلى بالبقسماط.
course: main
serves: 4
minutes: {prep: 25, cook: 18, wait: 180}
picture: cutlet brown
steps:
- do: ندق اللحم حتى يرق، ونشرّط أطرافه كي لا يتقوس.
  add: [veal 600 g (شرائح)]
  skill: [pound]
- do: نتبّله بالبصل والخل والملح والفلفل الأسود وجوزة الطيب، ونبرّده 3 ساعات.
  add: [onion 2 (مبشور), vinegar 1 tbsp, salt 1.25 tsp, black-pepper 1 tsp, nutmeg pinch]
  wait: 180
  skill: [marinate]
- do: ننفض عنه البصل، ونغمسه في البيض المخفوق ثم البقسماط.
  add: [egg 2, breadcrumb 200 g or gluten-free-breadcrumb]
  skill: [bread-coat]
- do: نقليه في الزيت على نار متوسطة 3 دقائق لكل وجه.
  add: [vegetable-oil]
  timer: 3
  skill: [pan-fry]
  cue: تصير القشرة ذهبية غامقة.
