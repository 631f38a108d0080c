title: شوربة البندورة بالشعيرية
aliases: [شوربة بندورة شامية, Levantine Tomato Vermicelli Soup]
about: شوربة بيتية خفيفة تُطبخ في رمضان حين تُملّ شوربة العدس.
course: soup
serves: 4
minutes: {prep: 10, cook: 30}
picture: noodle-soup red
steps:
- do: نحمّص الشعيرية في زيت الزيتون على نار متوسطة 3 دقائق، ثم نرفعها.
  add: [vermicelli 60 g or rice-vermicelli, olive-oil 2 tbsp]
  timer: 3
  skill: [toast]
  cue: تصير ذهبية.
- do: نذبّل البصل في القدر نفسه، ثم نضيف الطماطم ومعجونها والثوم ونطهو 12 دقيقة.
  add: [onion 1 (مفروم ناعمًا), tomato 5 (مبشورة), tomato-paste 1 tbsp, garlic 2 (مهروس)]
  timer: 12
  skill: [reduce]
  cue: يغمق لونها.
- do: نضيف المرق والبهار الحلو والملح، وحين يغلي نعيد الشعيرية ونطهو 7 دقائق، ثم ننثر البقدونس.
  add: [chicken-stock 1.1 l or water, allspice 0.5 tsp, salt 1.25 tsp, parsley 0.25 (مفروم)]
  timer: 7
  skill: [simmer]
  cue: تطرى الشعيرية.
