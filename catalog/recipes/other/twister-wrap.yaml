title: ساندويتش تويستر
aliases: [تويستر, تويستر دجاج, سندوتش تويستر, راب دجاج مقرمش, تورتيلا دجاج كرسبي, Twister Wrap]
about: أصابع دجاج مقرمشة مع الخس والطماطم ومايونيز بالفلفل الأسود، في لفافة محمّصة.
course: main
labels: [kids]
serves: 4
minutes: {prep: 25, cook: 18, wait: 30}
picture: wrap golden
steps:
- do: نقطع الدجاج أصابع بعرض 2 سم، ونخلطه باللبن الرائب وبودرة الثوم والملح، ونتركه في الثلاجة 30 دقيقة.
  group: للدجاج
  add: [chicken-breast 500 g, buttermilk 150 ml or soy-yogurt 150 g, garlic-powder 1 tsp, salt 0.75 tsp]
  wait: 30
  skill: [marinate]
- do: نمزج الدقيق والنشا والبابريكا والملح، ونقلّب في الخليط كل إصبع ونضغطه حتى تعلق به قشور خشنة.
  add: [flour 150 g or gluten-free-flour, cornstarch 40 g, paprika 2 tsp, salt 0.5 tsp]
  skill: [bread-coat]
- do: نسخّن زيتًا غزيرًا إلى 175 درجة في قدر لا يملأ الزيت نصفه، ونقلي الأصابع على دفعتين 5 دقائق لكل دفعة، ونرفعها على شبك.
  add: [vegetable-oil]
  timer: 5
  skill: [deep-fry]
  cue: القشرة ذهبية، والداخل 74 درجة لا أثر للون الوردي فيه.
- do: نخلط المايونيز بالفلفل الأسود وعصير الليمون، وندهن به وسط التورتيلا.
  group: للّف
  add: [mayonnaise 5 tbsp or vegan-mayonnaise, black-pepper 0.5 tsp, lemon-juice 1 tsp, tortilla 4 (كبيرة)]
- do: نضع الخس والطماطم وشرائح الجبن والدجاج، ونثني الطرف السفلي ثم نلف الجانبين بإحكام.
  add: [iceberg-lettuce 0.25 (شرائط), tomato 1 (مكعبات), cheese-slices 4 optional]
- do: نحمّص اللفائف في مقلاة جافة على نار متوسطة دقيقة لكل وجه، ونبدأ بجهة الطية.
  timer: 1
  skill: [toast]
  cue: تلتصق الطية وتظهر بقع ذهبية.
