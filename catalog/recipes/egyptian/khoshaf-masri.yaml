title: خشاف مصري
aliases: [خشاف رمضان, خشاف الياميش, Egyptian Khoshaf]
about: ياميش رمضان منقوعًا، يُكسر به الصيام قبل صلاة المغرب.
course: sweet
labels: [ramadan]
serves: 6
minutes: {prep: 12, wait: 360}
picture: fruit orange
steps:
- do: نغسل التمر والتين والمشمش والبرقوق والزبيب، وننزع النوى ونقطّع الكبير منها.
  add: [date 150 g (جاف), dried-fig 80 g, dried-apricot 80 g, prune 80 g, raisin 50 g]
  skill: [chop]
- do: نذيب السكر في الماء الدافئ ونصبه عليها، وننقعها في الثلاجة 6 ساعات.
  add: [sugar 2 tbsp, water 4 cup]
  wait: 360
  skill: [soak]
- do: نضيف ماء الورد ونغرفه، وننثر جوز الهند.
  add: [rose-water 1 tsp, desiccated-coconut 2 tbsp optional]
