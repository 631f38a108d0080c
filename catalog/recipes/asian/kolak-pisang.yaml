title: كولاك الموز
aliases: [كولاك, حلى رمضان الإندونيسي, Kolak Pisang]
about: أشهر ما يفطر عليه الصائمون في إندونيسيا.
course: sweet
serves: 5
minutes: {prep: 12, cook: 22}
picture: pudding brown
steps:
- do: نغلي الماء وسكر النخيل وورق الباندان، ونطهو فيه البطاطا الحلوة 12 دقيقة.
  add: [water 550 ml, palm-sugar 120 g, pandan-leaf 2 optional, sweet-potato 300 g (مكعبات)]
  timer: 12
  skill: [simmer]
  cue: تكاد تلين.
- do: نقشّر موز الطبخ ونقطعه شرائح مائلة بسمك 2 سم، ونضيفه مع حليب جوز الهند والملح، ونحرّك على نار هادئة 9 دقائق.
  add: [plantain 2 (ناضج), coconut-milk 350 ml, salt 0.25 tsp]
  timer: 9
  cue: يطرى الموز.
- do: نقدمه دافئًا أو باردًا.
