title: شوربة البندورة بالشعيرية
aliases: [شوربة بندورة شامية, Levantine Tomato Vermicelli Soup]
about: شوربة بيتية خفيفة تُطبخ في رمضان حين تُملّ شوربة العدس.
course: soup
serves: 4
minutes: {prep: 10, cook: 30}
picture: noodle-soup red
steps:
- do: نحمّص الشعيرية مع البصل في زيت الزيتون 5 دقائق.
  add: [vermicelli 60 g, onion 1 (مفرومة ناعمًا), olive-oil 2 tbsp]
  timer: 5
  skill: [toast]
  cue: تصير ذهبية.
- do: نضيف الطماطم ومعجونها والثوم ونطهو 8 دقائق.
  add: [tomato 5 (مبشورة), tomato-paste 1 tbsp, garlic 2 (مهروس)]
  timer: 8
  skill: [reduce]
  cue: يغمق لونها.
- do: نضيف المرق والبهار الحلو والملح ونطهو 12 دقيقة، ثم ننثر البقدونس.
  add: [chicken-stock 1.1 l or water, allspice 0.5 tsp, salt 1.25 tsp, parsley 0.25 (مفروم)]
  timer: 12
  skill: [simmer]
  cue: تطرى الشعيرية.
