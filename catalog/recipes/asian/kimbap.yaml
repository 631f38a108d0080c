title: كيمباب
aliases: [كمباب, سوشي كوري, Kimbap]
about: لفائف النزهات الكورية، أرزها متبل بزيت السمسم لا بالخل.
course: main
serves: 4
minutes: {prep: 40, cook: 12}
equipment: [حصيرة سوشي]
picture: sushi dark
steps:
- do: نقلّب الأرز المطبوخ دافئًا بزيت السمسم والملح.
  add: [cooked-rice 650 g (قصير الحبة), sesame-oil 1 tbsp or vegetable-oil, salt 0.5 tsp]
- do: نطهو البيض في الزيت قرصًا 3 دقائق ونقطعه شرائط.
  add: [egg 3 optional (مخفوق), vegetable-oil 1 tbsp]
  timer: 3
  cue: يتماسك.
- do: نشوّح الجزر ثم السبانخ في الزيت دقيقتين لكل منهما ونرفعهما.
  add: [carrot 1 (عيدان), spinach 200 g, vegetable-oil 2 tsp]
  timer: 2
  cue: يذبلان.
- do: نحمّر اللحم بصلصة الصويا والسكر 4 دقائق.
  add: [beef-steak 200 g (عيدان), soy-sauce 1 tbsp or coconut-aminos, sugar 2 tsp]
  timer: 4
  cue: يجف سائله.
- do: نفرد الأرز على النوري، ونرص الحشوات والفجل المخلل ونلف بإحكام، ثم نقطعها حلقات.
  add: [nori 4, pickled-radish 80 g (أصابع)]
  skill: [roll-sushi]
