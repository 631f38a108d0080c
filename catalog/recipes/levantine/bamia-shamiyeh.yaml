title: بامية شامية بدبس الرمان
aliases: [بامية باللحمة, يخنة بامية, إيدام بامية, Syrian Okra Stew]
about: بامية صغيرة تُحمَّر قبل الطبخ فلا يلزج مرقها، وتُحمَّض بدبس الرمان.
course: main
serves: 5
minutes: {prep: 20, cook: 115}
picture: stew red
steps:
- do: نحمّر اللحم في الزيت، ثم نضيف الماء ونطهوه مغطى على نار هادئة 70 دقيقة.
  add: [lamb 600 g (مكعبات), vegetable-oil 1 tbsp, water 1 l]
  timer: 70
  skill: [brown, simmer]
  cue: يطرى اللحم.
- do: نقلّم أقماع البامية ونقليها في الزيت 7 دقائق.
  add: [okra 600 g (صغيرة), vegetable-oil 4 tbsp]
  timer: 7
  skill: [pan-fry]
  cue: تتورد أطرافها.
- do: نضيف إليها الثوم والكزبرة ونقلّب دقيقة.
  add: [garlic 10 (أنصاف), cilantro 1 (مفرومة)]
  timer: 1
  skill: [saute]
  cue: تفوح الرائحة.
- do: نضيفها إلى اللحم مع الطماطم ومعجونها ودبس الرمان والبهارات والملح، ونطهو 25 دقيقة دون تحريك.
  add: [tomato 4 (مبشورة), tomato-paste 1 tbsp, pomegranate-molasses 2 tbsp, allspice 1 tsp, salt 1.75 tsp]
  timer: 25
  skill: [stew]
  cue: تلين البامية وتبقى صحيحة.
