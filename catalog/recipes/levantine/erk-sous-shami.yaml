title: عرق سوس شامي
aliases: [سوس, شراب السوس, Syrian Licorice Drink]
about: شراب إفطار يُقطَّر ببطء ويُصب من علو ليرغي، ولا يناسب الحوامل ومرضى الضغط.
course: drink
labels: [ramadan]
serves: 6
minutes: {prep: 15, wait: 360}
picture: cold-drink dark
steps:
- do: نفرك عرق السوس بالبيكربونات والماء، ونتركه ساعتين حتى يغمق.
  add: [licorice 60 g (مطحون خشنًا), baking-soda 0.25 tsp, water 5 tbsp]
  wait: 120
- do: نصرّه في الشاش وننقعه في الماء البارد في الثلاجة 4 ساعات.
  add: [cheesecloth 1, water 1.5 l]
  wait: 240
  skill: [soak]
- do: نرفع الصرة دون عصر، ونصبّه من علو فوق الثلج.
  add: [ice 12]
