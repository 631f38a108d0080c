title: ملوخية تونسية
aliases: [ملوخية بالبقري, ملوخية مرحية, Tunisian Mloukhia]
about: مسحوق ملوخية يُطبخ في الزيت ساعات حتى يسودّ، وتُستقبل بها السنة الهجرية.
course: main
serves: 6
minutes: {prep: 15, cook: 305}
picture: stew dark
steps:
- do: نتبّل اللحم بالثوم والتابل والهريسة والملح ونحفظه في الثلاجة.
  add: [beef-shank 900 g (قطع كبيرة), garlic 6, tabil 1.5 tbsp, harissa 1 tbsp, salt 2 tsp]
- do: نخلط الملوخية بزيت الزيتون ونحرّكها على نار هادئة 4 دقائق.
  add: [dried-molokhia 100 g (مطحونة ناعمًا), olive-oil 200 ml]
  timer: 4
  cue: تسخن دون أن تحترق.
- do: نصب الماء المغلي تدريجيًا وبحذر مع الخفق، ونضيف الغار ونطبخها نصف مغطاة على أهدأ نار 150 دقيقة.
  add: [water 2.5 l, bay-leaf 3]
  timer: 150
  skill: [simmer]
  cue: تزول لزوجتها ويغمق لونها.
- do: نضيف اللحم ومعجون الطماطم ونكمل 150 دقيقة، ونحرّك القاع بين حين وآخر.
  add: [tomato-paste 1 tbsp]
  timer: 150
  cue: يطفو الزيت ويُقطع اللحم بالملعقة.
