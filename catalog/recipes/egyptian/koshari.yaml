title: كشري
aliases: [كشري مصري, كشرى المحلات, Koshari, Koshary, Kushari]
about: أرز وعدس ومعكرونة تحت صلصة الطماطم والبصل المقرمش، وله في القاهرة محلات لا تبيع غيره.
course: main
labels: [classic]
serves: 6
minutes: {prep: 30, cook: 80}
picture: rice-bowl brown
steps:
- do: نقلّب البصل مع النشا، ونقليه في زيت غزير على نار متوسطة 12 دقيقة، ثم نصفيه ونحتفظ بزيته.
  add: [onion 4 (شرائح رفيعة), cornstarch 2 tbsp, vegetable-oil]
  timer: 12
  skill: [deep-fry]
  cue: يصير ذهبيًا غامقًا ويقرمش حين يبرد.
- do: نسلق العدس في ماء يغمره 18 دقيقة ثم نصفيه.
  add: [brown-lentil 1 cup]
  timer: 18
  skill: [boil]
  cue: يلين ويبقى متماسكًا.
- do: نقلّب الأرز المغسول في قليل من زيت القلي، ونضيف العدس والماء والملح والكمون، ونغطيه على نار هادئة 20 دقيقة.
  add: [short-grain-rice 1.5 cup, water 2.25 cup, salt 1.5 tsp, cumin 1 tsp]
  timer: 20
  skill: [absorb-rice]
  cue: يجف الماء وتنضج الحبة.
- do: نسلق المعكرونة في ماء مغلي 10 دقائق ونصفيها.
  add: [ditalini 300 g or gluten-free-pasta]
  timer: 10
  skill: [boil-pasta]
  cue: تلين دون أن تتعجن.
- do: نشوّح الثوم في قليل من زيت القلي، ونضيف الخل والطماطم ومعجون الطماطم والملح، ونسبّكها 15 دقيقة.
  group: للصلصة
  add: [garlic 4 (مهروس), vinegar 1 tbsp, tomato 6 (معصورة), tomato-paste 2 tbsp, salt 1 tsp]
  timer: 15
  skill: [reduce]
  cue: تثخن الصلصة ويغمق لونها.
- do: نخلط الثوم والخل وعصير الليمون والكمون والكزبرة والشطة بالماء الدافئ.
  group: للدقة والتقديم
  add: [garlic 4 (مهروس), vinegar 3 tbsp, lemon-juice 2 tbsp, cumin 1 tsp, coriander 1 tsp, chili-powder 0.5 tsp optional, water 0.75 cup]
- do: نغرف المعكرونة ثم الأرز بالعدس ثم الحمص والصلصة، وننثر البصل ونقدّم الدقة بجانبه.
  add: [cooked-chickpea 240 g]
