title: نودلز دان دان
aliases: [دان دان ميان, Dan Dan Noodles]
about: اسمها من العصا التي كان باعة سيشوان يحملون عليها قدورهم.
course: main
serves: 4
minutes: {prep: 15, cook: 14}
picture: noodles red
steps:
- do: نمزج الطحينة وصلصة الصويا والخل وزيت الفلفل الحار والثوم والسكر وفلفل سيشوان والماء الساخن، ونوزعها في الأطباق.
  add: [tahini 4 tbsp or sunflower-seed-butter, soy-sauce 3 tbsp or coconut-aminos, rice-vinegar 1 tbsp, chili-oil 3 tbsp, garlic 2 (مهروس), sugar 2 tsp, sichuan-pepper 0.5 tsp (مطحون), water 160 ml]
- do: نحمّر اللحم المفروم في الزيت مع البهارات والملح 8 دقائق.
  add: [minced-beef 300 g, vegetable-oil 1 tbsp, five-spice 0.5 tsp, salt 0.25 tsp]
  timer: 8
  skill: [brown]
  cue: يتقرمش ولا أثر للون الوردي.
- do: نسلق النودلز والبوك تشوي 4 دقائق.
  add: [noodle 320 g or rice-noodle, bok-choy 2 (مشقوق طولًا)]
  timer: 4
  skill: [boil-pasta]
  cue: تلين النودلز.
- do: نضعها فوق الصلصة وعليها اللحم والفول السوداني، ونقلّبها عند الأكل.
  add: [peanut 30 g optional (مجروش)]
