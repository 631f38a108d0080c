title: مانجو ساغو
aliases: [ساجو بالمانجو, حلى المانجو والتابيوكا, Mango Sago]
about: حلوى باردة ظهرت في مطاعم هونغ كونغ في الثمانينيات.
course: sweet
serves: 4
minutes: {prep: 15, cook: 15, wait: 70}
equipment: [خلاط]
picture: pudding yellow
steps:
- do: نسلق حبيبات التابيوكا في ماء وفير يغلي 15 دقيقة.
  add: [tapioca-pearl 80 g (صغيرة)]
  timer: 15
  skill: [boil]
  cue: لا تبقى إلا نقطة بيضاء في وسطها.
- do: نغطيها بعيدًا عن النار 10 دقائق ثم نشطفها بماء بارد.
  wait: 10
- do: نخلط ثلثي المانجو مع حليب جوز الهند والسكر في الخلاط.
  add: [mango 3, coconut-milk 300 ml, sugar 2 tbsp]
  skill: [blend]
- do: نضيف الحبيبات ونبرّدها ساعة، ونزيّنها بباقي المانجو والبوملي.
  add: [pomelo 80 g optional]
  wait: 60
