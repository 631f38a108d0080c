title: دبس التمر المنزلي
aliases: [دبس, دبس خلاص, Homemade Date Syrup]
about: كان يسيل من التمر المكدّس في المدابس، ويُستخرج في البيت بالغلي.
course: sauce
serves: 20
minutes: {prep: 20, cook: 100}
picture: sauce dark
steps:
- do: نغلي التمر في الماء على نار هادئة 40 دقيقة ونهرسه.
  add: [date 1 kg (منزوع النوى), water 2 l]
  timer: 40
  skill: [simmer, mash]
  cue: يذوب تمامًا.
- do: حين يفتر نعصره في الشاش عصرًا جيدًا.
  add: [cheesecloth 1]
  skill: [drain]
- do: نغلي العصارة مكشوفة على نار متوسطة 60 دقيقة، ثم نبرّدها ونحفظها في الثلاجة.
  timer: 60
  skill: [reduce]
  cue: تغلف الملعقة وتنزل خيطًا.
