title: لبن ماسالا
aliases: [تشاس, لبن هندي بالكمون, Masala Chaas]
about: لبن خفيف مملّح بالكمون، يُشرب بعد الغداء في غوجارات وراجستان.
course: drink
serves: 4
minutes: {prep: 8}
equipment: [خلاط]
picture: cold-drink white
steps:
- do: نطحن النعناع والزنجبيل والفلفل الأخضر مع قليل من الماء البارد.
  add: [mint 8 g, ginger 5 g, green-chili 0.5, water 2.5 cup]
  skill: [blend]
- do: نضيف الزبادي وباقي الماء والكمون والملح الأسود، ونخلط حتى يرغو.
  add: [yogurt 350 g or coconut-yogurt, cumin 1 tsp (محمص), black-salt 0.75 tsp]
