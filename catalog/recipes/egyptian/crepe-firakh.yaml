title: كريب بالدجاج
aliases: [كريب فراخ, كريب حادق, كريب مالح بالدجاج, كريب مصري, Chicken Crepe]
about: كريب المحلات المصرية، يُطوى مثلثًا على الدجاج والجبن ويُحمَّص.
course: main
labels: [kids]
serves: 4
minutes: {prep: 20, cook: 35, wait: 15}
equipment: [مقلاة واسعة غير لاصقة]
picture: wrap golden triangle
steps:
- do: نخفق الدقيق والحليب والبيض والزيت والملح حتى يزول التكتل، ونريح الخليط 15 دقيقة.
  add: [flour 150 g or gluten-free-flour, milk 330 ml or oat-milk or rice-milk, egg 1, vegetable-oil 1 tbsp, salt 0.25 tsp]
  wait: 15
  skill: [mix-batter]
- do: نشوّح الدجاج في الزيت مع بهارات الدجاج والملح على نار عالية 8 دقائق.
  add: [chicken-breast 450 g (شرائح رفيعة), vegetable-oil 1 tbsp, chicken-spice 2 tsp, salt 0.5 tsp]
  timer: 8
  skill: [saute]
  cue: يتحمر ولا أثر للون الوردي في داخله.
- do: نمسح المقلاة بالزيت على نار متوسطة، ونصب مغرفة كبيرة ونديرها لتنتشر، ونخبز قرصًا واسعًا لكل شخص، دقيقة لكل وجه.
  add: [vegetable-oil 2 tsp]
  timer: 1
  skill: [griddle]
  cue: يجف سطحه وتنفصل حوافه.
- do: نوزع على نصف كل قرص الموزاريلا والدجاج والفلفل الرومي والزيتون والكاتشب والمايونيز، ونطويه مثلثًا.
  add: [mozzarella 160 g or vegan-cheese, green-bell-pepper 1 (مفروم), black-olive 40 g (حلقات), ketchup 3 tbsp, mayonnaise 2 tbsp optional]
- do: نحمّص المثلثات في المقلاة دقيقتين لكل وجه مع ضغط خفيف.
  timer: 2
  skill: [toast]
  cue: يتحمر وجهها وتسخن حشوتها.
