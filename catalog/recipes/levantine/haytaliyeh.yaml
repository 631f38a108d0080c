title: هيطلية حلبية
aliases: [هيطلية, Haytaliyeh]
about: مكعبات نشا باردة تسبح في حليب محلّى، وتؤكل في حلب بملعقة خزف.
course: sweet
serves: 6
minutes: {prep: 15, cook: 12, wait: 240}
picture: pudding white square
steps:
- do: نذيب النشا في الحليب والماء، ونحرّكه على نار متوسطة 12 دقيقة.
  add: [cornstarch 100 g, milk 600 ml or oat-milk or rice-milk, water 250 ml]
  timer: 12
  skill: [thicken]
  cue: يثخن جدًا.
- do: نسكبه في طبق مبلل ونبرّده 4 ساعات.
  wait: 240
  skill: [set]
- do: نذيب السكر في الحليب البارد مع ماء الزهر.
  add: [sugar 110 g, milk 600 ml or oat-milk or rice-milk, orange-blossom-water 1 tbsp]
  skill: [whisk]
- do: نقطّع الهيطلية مكعبات ونغمرها بالحليب البارد، ونضع فوقها الآيس كريم.
  add: [ice-cream 300 g optional]
