title: شاي تايلندي مثلج
aliases: [تشا ين, ثاي تي, Thai Iced Tea]
about: شاي ثقيل محلّى يطفو عليه الحليب، ولونه البرتقالي في السوق من صبغة تضاف إلى ورقه.
course: drink
serves: 2
minutes: {prep: 5, cook: 5, wait: 20}
picture: cold-drink orange
steps:
- do: نغلي الشاي واليانسون النجمي في الماء على نار هادئة 5 دقائق.
  add: [tea 3 tbsp, star-anise 1, water 420 ml]
  timer: 5
  skill: [infuse]
  cue: يصير داكنًا جدًا.
- do: نصفيه ونضيف الحليب المكثف والسكر والفانيليا، ونبرّده 20 دقيقة.
  add: [condensed-milk 3 tbsp or condensed-coconut-milk, sugar 1 tbsp, vanilla 0.25 tsp]
  wait: 20
- do: نصبه على الثلج ونسكب فوقه الحليب المبخر.
  add: [ice 12, evaporated-milk 4 tbsp or coconut-milk]
