title: العدس بالقديد والقرع
aliases: [لعدس بالكديد, Moroccan Lentils with Gueddid]
about: أكلة أيام البرد في الأطلس، يكفي فيها قليل من القديد ليطيب القدر كله.
course: main
serves: 5
minutes: {prep: 15, cook: 105, wait: 480}
picture: beans brown
steps:
- do: ننقع القديد في ماء بارد في الثلاجة 8 ساعات، ثم نشطفه ونقطعه.
  add: [qadid 200 g, water]
  wait: 480
  skill: [soak]
- do: نطهوه مع البصل والثوم وزيت الزيتون والبهارات والماء في قدر مغطاة على نار هادئة 60 دقيقة.
  add: [onion 1 (مفروم), garlic 3, olive-oil 3 tbsp, paprika 2 tsp, turmeric 1 tsp, cumin 1 tsp, water 1.6 l]
  timer: 60
  skill: [simmer]
  cue: يلين القديد.
- do: نضيف العدس والطماطم ونكمل تحت الغطاء 25 دقيقة، ونزيد ماء ساخنًا إن جف.
  add: [brown-lentil 350 g, tomato 2 (مبشورة)]
  timer: 25
  cue: يبدأ العدس يلين.
- do: نضيف القرع ونطهو 20 دقيقة، ثم نذوق ونضبط الملح.
  add: [pumpkin 400 g (مكعبات), salt]
  timer: 20
  cue: يطرى القرع وتُهرس الحبة بسهولة.
