title: أصابع البقلاوة بالكاجو
aliases: [أصابع كاجو, Cashew Baklava Fingers]
about: أرفع أصناف البقلاوة اللبنانية، رقاقة واحدة تُلف على كاجو مطحون.
course: sweet
serves: 10
minutes: {prep: 40, cook: 25, wait: 120}
equipment: [فرن, عود رفيع]
picture: layered-pastry golden finger
steps:
- do: نطحن الكاجو خشنًا مع السكر وماء الزهر.
  add: [cashew 250 g or sunflower-seed, sugar 3 tbsp, orange-blossom-water 2 tsp]
  skill: [blend]
- do: ندهن رقاقة فيلو بالسمن، ونضع خطًا من الحشوة ونلفها بإحكام حول العود ثم نسحبه، ونكرر مع بقية الرقائق.
  add: [filo 300 g, ghee 140 g or vegan-butter]
  skill: [filo]
- do: نرصّ اللفائف ونقطّعها أصابع وندهنها بباقي السمن، ونخبزها في فرن مسخَّن إلى 170 درجة 25 دقيقة.
  timer: 25
  skill: [bake]
  cue: تصير ذهبية فاتحة.
- do: نسقيها بالقطر البارد ونتركها ساعتين.
  add: [sugar-syrup 1 cup]
  wait: 120
