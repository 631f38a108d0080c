title: كاتشو إي بيبي
aliases: [باستا بالجبن والفلفل الأسود, كاشيو بيبي, Cacio e Pepe]
about: طبق رعاة لاتسيو، تقوم صلصته على جبن الغنم ونشا ماء السلق.
course: main
serves: 4
minutes: {prep: 10, cook: 20}
picture: long-pasta cream
steps:
- do: نحمّص الفلفل في مقلاة واسعة جافة على نار متوسطة دقيقة.
  add: [black-peppercorn 2 tsp (مجروش)]
  timer: 1
  skill: [toast]
  cue: تفوح رائحته.
- do: نسلق السباغيتي 7 دقائق في ماء مغلي قليل الملح، أقل من المعتاد ليتركز نشاه.
  add: [spaghetti 400 g or gluten-free-pasta, water, salt]
  timer: 7
  skill: [boil-pasta]
  cue: تنثني وفي قلبها قساوة.
- do: ننقلها إلى المقلاة مع مغرفتين من ماء السلق ونقلّب 3 دقائق.
  timer: 3
  cue: تنضج ويبقى قليل من سائل كثيف.
- do: نخلط البيكورينو بقليل من ماء السلق الدافئ حتى يصير معجونًا. نبعد المقلاة عن النار حتى يهدأ بخارها، ونضيفه ونقلّب بقوة حتى تنعم الصلصة.
  add: [pecorino 180 g (مبشور ناعمًا)]
  skill: [emulsify]
