title: شراب الدوم
aliases: [دوم, عصير دوم أسواني, Doum Drink]
about: من ثمر نخيل الدوم في النوبة، طعمه قريب من الكراميل والزنجبيل.
course: drink
labels: [ramadan]
serves: 6
minutes: {prep: 5, cook: 15, wait: 480}
picture: cold-drink golden
steps:
- do: نشطف الدوم وننقعه في الماء في الثلاجة 6 ساعات.
  add: [doum 200 g, water 1.75 l]
  wait: 360
  skill: [soak]
- do: نغليه بمائه على نار هادئة 15 دقيقة.
  timer: 15
  skill: [simmer]
  cue: يصير الماء بنيًا محمرًا.
- do: نصفيه ونحلّيه بالسكر، ونبرّده ساعتين.
  add: [sugar 110 g]
  wait: 120
