title: كاري تايلندي أخضر
aliases: [جرين كاري, كاري أخضر بالدجاج, Thai Green Curry]
about: لونه من الفلفل الأخضر الطازج، وقوامه خفيف أقرب إلى الشوربة.
course: main
serves: 4
minutes: {prep: 15, cook: 22}
picture: curry green
steps:
- do: نغلي ربع حليب جوز الهند مع معجون الكاري الأخضر 5 دقائق.
  add: [coconut-milk 500 ml, green-curry-paste 3 tbsp]
  timer: 5
  skill: [reduce]
  cue: يطفو الدهن ويفوح المعجون.
- do: نضيف الدجاج وباقي الحليب والماء وورق الليمون ونطهو 10 دقائق.
  add: [chicken-thigh 500 g (لقم بلا عظم), water 200 ml, lime-leaf 4]
  timer: 10
  skill: [simmer]
  cue: لا أثر للون الوردي.
- do: نضيف الباذنجان وصلصة السمك وسكر النخيل ونكمل 7 دقائق.
  add: [asian-eggplant 250 g (قطع متوسطة), fish-sauce 1.5 tbsp or salt 0.75 tsp, palm-sugar 1 tbsp]
  timer: 7
  cue: يلين الباذنجان.
- do: نحرّك فيه الريحان التايلندي ونقدمه مع الأرز المطبوخ.
  add: [thai-basil 0.5, cooked-rice 600 g optional]
