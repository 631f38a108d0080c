title: عقدة لحم
aliases: [عقدة اللحم, عقده لحم, عقدة لحمة, عقدة لحم يمنية, عقدة غنم, Lamb Ogda]
about: لحم يُطهى حتى يتنسّل ثم يُعقد مع الخضار على نار قوية، ويُغرف بخبز الملوح.
course: main
serves: 4
minutes: {prep: 20, cook: 118}
picture: stew brown
steps:
- do: نحمّر اللحم في الزيت على نار عالية 8 دقائق.
  add: [lamb 650 g or stewing-beef (مكعبات صغيرة دون عظم), vegetable-oil 2 tbsp]
  timer: 8
  skill: [brown]
  cue: يتبخر ماؤه وتتلون أطرافه.
- do: نخفض النار إلى متوسطة، ونقلّب معه البصل والثوم والحوائج والكمون 6 دقائق.
  add: [onion 2 (مفروم), garlic 5 (مدقوق), hawaij 1 tbsp, cumin 0.5 tsp]
  timer: 6
  skill: [saute]
  cue: يلين البصل وتفوح البهارات.
- do: نصب الماء الساخن ونضيف الملح، ونتركه مغطى على نار هادئة 70 دقيقة، ونزيد الماء إن جف.
  add: [water 450 ml, salt 1.5 tsp]
  timer: 70
  skill: [stew]
  cue: تنغرز الشوكة في القطعة دون جهد.
- do: نضيف البطاطس والجزر والطماطم ومعجون الطماطم والفلفل الحار، ونعيد الغطاء 22 دقيقة.
  add: [potato 2 (مكعبات صغيرة), carrot 1 (مكعبات صغيرة), tomato 3 (مفرومة), tomato-paste 1 tbsp, green-chili 2 optional]
  timer: 22
  cue: تُهرس البطاطس بظهر الملعقة.
- do: نكشف القدر ونقوّي النار، ونضغط اللحم وبعض الخضار بملعقة خشبية ونقلّب 10 دقائق.
  timer: 10
  skill: [reduce]
  cue: يتنسّل اللحم ولا يسيل حوله مرق.
- do: ننثر الكزبرة الخضراء ونقدمها ساخنة مع خبز الملوح.
  add: [cilantro 0.25 (مفرومة), mulawah 2 optional]
