title: أرز تايلندي بالأناناس
aliases: [رز بالأناناس, Pineapple Fried Rice]
about: أرز أصفر بالكاري يُقدم عادة في نصف أناناسة مفرغة.
course: main
serves: 4
minutes: {prep: 20, cook: 10}
picture: rice-bowl yellow
steps:
- do: نقلّب البصل والروبيان في الزيت 3 دقائق، ثم نكسر البيض ونحرّكه معهما.
  add: [onion 1 (مفروم), shrimp 250 g optional, vegetable-oil 3 tbsp, egg 2 optional]
  timer: 3
  skill: [saute]
  cue: يتورد الروبيان.
- do: نضيف الأرز المطبوخ والكاري وصلصة السمك والسكر، ونقلّب على نار قوية 4 دقائق.
  add: [cooked-rice 650 g (بارد), curry-powder 2 tsp, fish-sauce 2 tbsp or salt 1 tsp, sugar 1 tsp]
  timer: 4
  skill: [stir-fry]
  cue: يصفرّ الأرز ويسخن كله.
- do: نضيف الأناناس والكاجو والزبيب والبصل الأخضر ونقلّب دقيقتين.
  add: [pineapple 220 g (مكعبات), cashew 60 g optional, raisin 30 g, green-onion 2]
  timer: 2
  cue: يسخن الأناناس دون أن يطلق ماءه.
