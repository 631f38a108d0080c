title: عرقسوس مصري
aliases: [عرق سوس, Egyptian Licorice Drink]
about: يصبه بائعه من علٍ ليرغي وهو يقرع صاجاته، ولا يناسب الحوامل ومرضى الضغط.
course: drink
labels: [ramadan]
serves: 6
minutes: {prep: 10, wait: 300}
picture: cold-drink dark
steps:
- do: ندعك العرق سوس بالبيكربونات والماء، ونتركه ساعة حتى يغمق.
  add: [licorice 50 g (مطحون خشنًا), baking-soda 0.25 tsp, water 4 tbsp]
  wait: 60
- do: نصرّه في الشاش وننقعه في الماء البارد في الثلاجة 4 ساعات.
  add: [cheesecloth 1, water 1.5 l]
  wait: 240
  skill: [soak]
- do: نعصر الصرة ونرفعها، ونصب الشراب من ارتفاع حتى يرغي.
