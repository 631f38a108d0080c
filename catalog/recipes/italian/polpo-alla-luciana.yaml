title: أخطبوط لوتشانا بالطماطم
aliases: [يخنة الأخطبوط النابولية, Polpo alla Luciana]
about: يُنسب إلى صيادي حي سانتا لوتشيا، ويُطهى في مائه دون إضافة سائل.
course: main
serves: 4
minutes: {prep: 10, cook: 75}
picture: stew red
steps:
- do: نشوّح الثوم والفلفل المجروش في زيت الزيتون دقيقتين.
  add: [garlic 2, chili-flakes 0.5 tsp, olive-oil 4 tbsp]
  timer: 2
  skill: [saute]
  cue: يصفرّ الثوم.
- do: نضيف الأخطبوط والطماطم والزيتون والقبار، ونحكم الغطاء على نار هادئة 60 دقيقة.
  add: [octopus 1 kg (صغير منظف), canned-tomato 400 g, black-olive 80 g, caper 1 tbsp]
  timer: 60
  skill: [stew]
  cue: تدخل الشوكة أغلظ ذراع بسهولة.
- do: نكشف القدر 10 دقائق، ثم نرش البقدونس.
  add: [parsley 2 tbsp (مفروم)]
  timer: 10
  skill: [reduce]
  cue: تثخن الصلصة وتدكن.
