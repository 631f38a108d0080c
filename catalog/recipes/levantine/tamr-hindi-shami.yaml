title: تمر هندي شامي بماء الورد
aliases: [شراب التمر الهندي الشامي, Damascene Tamarind Drink]
about: يصبّه باعة دمشق من أباريق نحاس يحملونها على ظهورهم.
course: drink
labels: [ramadan]
serves: 8
minutes: {prep: 15, cook: 15, wait: 300}
picture: cold-drink brown
steps:
- do: نفتت التمر الهندي وننقعه في الماء 3 ساعات.
  add: [tamarind 250 g, water 2 l]
  wait: 180
  skill: [soak]
- do: نغليه على نار هادئة 15 دقيقة.
  timer: 15
  skill: [simmer]
  cue: ينفصل اللب عن البذور.
- do: نمرسه ونصفيه بمصفاة ناعمة، ونذيب فيه السكر.
  add: [sugar 220 g]
  skill: [drain]
- do: نضيف ماء الورد ونبرّده ساعتين.
  add: [rose-water 1 tbsp]
  wait: 120
