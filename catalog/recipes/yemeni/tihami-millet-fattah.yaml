title: فتة دخن بالحليب
aliases: [فتة دخن, فتة تهامية, Millet Fattah]
about: أقراص الدخن مفتوتة في الحليب الساخن، فطور مزارعي تهامة.
course: breakfast
serves: 4
minutes: {prep: 15, cook: 25}
picture: porridge cream
steps:
- do: نخلط دقيق الدخن والملح بالماء الساخن، ونربّت العجينة أقراصًا رقيقة بيد مبللة.
  add: [millet-flour 300 g, salt 0.5 tsp, water 240 ml]
- do: نخبزها في مقلاة ثقيلة على نار متوسطة 5 دقائق لكل وجه.
  timer: 5
  skill: [griddle]
  cue: تتبقع وينضج وسطها.
- do: نفتها في الحليب والسكر ونقلب على نار هادئة 5 دقائق، ثم نصب السمن.
  add: [milk 2.5 cup or coconut-milk, sugar 2 tbsp, ghee 2 tbsp or coconut-oil]
  timer: 5
  skill: [simmer]
  cue: تتشرب الحليب.
