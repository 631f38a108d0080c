title: طاجين الدجاج بالمشمش
aliases: [دجاج بالمشماش, Chicken Tagine with Apricots]
about: طاجين حلو ومالح للضيوف، يُطرّى مشمشه المجفف في عصير البرتقال والعسل.
course: main
serves: 4
minutes: {prep: 15, cook: 85}
picture: tagine orange
steps:
- do: نقلّب الدجاج مع البصل والثوم والزيت والبهارات والملح على نار متوسطة 12 دقيقة.
  add: [chicken-thigh 1.1 kg, onion 2 (مفروم), garlic 2, olive-oil 3 tbsp, ground-ginger 1.5 tsp, turmeric 0.5 tsp, saffron pinch, salt 1.25 tsp]
  timer: 12
  skill: [brown]
  cue: يتحمر الدجاج قليلًا.
- do: نضيف الماء، ونطهو تحت الغطاء على نار هادئة 45 دقيقة.
  add: [water 200 ml]
  timer: 45
  skill: [simmer]
  cue: ينفصل اللحم عن العظم.
- do: نطهو المشمش مع عصير البرتقال والعسل والقرفة في قدر صغيرة على نار هادئة 18 دقيقة.
  add: [dried-apricot 250 g, orange-juice 250 ml, honey 2 tbsp, cinnamon-stick 1]
  timer: 18
  cue: يلين المشمش ويثخن شرابه.
- do: نغلي مرق الدجاج مكشوفًا 10 دقائق، ثم نوزع فوقه المشمش والجوز.
  add: [walnut 50 g optional]
  timer: 10
  skill: [reduce]
  cue: يصير البصل صلصة كثيفة.
