title: تاكلا
aliases: [تاكولا, عصيدة إيض يناير, Tagoulla]
about: عصيدة ليلة رأس السنة الأمازيغية، يُحفر وسطها للزيت والعسل.
course: breakfast
serves: 5
minutes: {prep: 10, cook: 50}
picture: porridge yellow
steps:
- do: نغلي الماء مع الملح، ونذرّ فيه جريش الذرة مع التحريك 5 دقائق.
  add: [water 1.4 l, salt 1.25 tsp, corn-grit 300 g]
  timer: 5
  cue: يختلط دون كتل.
- do: نطهوه نصف مغطى على نار هادئة 45 دقيقة، ونضربه بملعقة خشبية بين حين وآخر.
  timer: 45
  skill: [beat-porridge]
  cue: يثقل وينفصل عن جوانب القدر.
- do: نكوّمه في صحن ونحفر وسطه، ونصب فيه زيت أركان والعسل.
  add: [argan-oil 5 tbsp or olive-oil, honey 3 tbsp]
