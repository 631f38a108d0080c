title: تمر هندي مصري
aliases: [شراب التمر هندي بالكركديه, Egyptian Tamarind Drink]
about: شراب الباعة الجائلين الحامض، يزيدونه قليلًا من الكركديه للونه.
course: drink
labels: [ramadan]
serves: 6
minutes: {prep: 10, cook: 15, wait: 240}
picture: cold-drink brown
steps:
- do: نفتت التمر الهندي وننقعه في الماء ساعتين.
  add: [tamarind 200 g, water 1.75 l]
  wait: 120
  skill: [soak]
- do: نغليه بهدوء مع الكركديه 15 دقيقة.
  add: [hibiscus 1 tbsp]
  timer: 15
  skill: [simmer]
  cue: ينفصل اللب عن البذور.
- do: نصفيه بمصفاة دقيقة ونذيب فيه السكر، ثم نبرّده ساعتين.
  add: [sugar 180 g]
  wait: 120
