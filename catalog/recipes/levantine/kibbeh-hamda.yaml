title: كبة حامضة
aliases: [حامض بالكبة, كبة حامض وثوم, Kibbeh Hamda]
about: حساء حلبي بالليمون والنعناع، وقشرة كبته من دقيق الأرز واللحم.
course: soup
serves: 6
minutes: {prep: 60, cook: 55}
equipment: [محضّرة طعام]
picture: soup yellow ball
steps:
- do: نطحن اللحم البقري مع دقيق الأرز والملح والماء حتى يصير عجينة ملساء.
  group: للكبة
  add: [minced-beef 250 g (بلا دهن), rice-flour 130 g, salt 0.75 tsp, water 4 tbsp]
  skill: [blend]
- do: نخلط لحم الغنم بالبهار الحلو والملح، ونحشو به كرات صغيرة مجوفة من العجينة ونغلقها.
  add: [minced-lamb 200 g, allspice 1 tsp, salt 0.5 tsp]
  skill: [shape-kibbeh]
- do: نشوّح الكرفس والجزر والثوم في زيت الزيتون 5 دقائق.
  group: للحساء
  add: [celery 3 (مقطع), carrot 2 (مكعبات), garlic 6 (مهروس), olive-oil 2 tbsp]
  timer: 5
  skill: [saute]
  cue: تفوح رائحة الثوم.
- do: نضيف الماء والبطاطس والملح ونطهو 15 دقيقة.
  add: [water 2 l, potato 2 (مكعبات), salt 2 tsp]
  timer: 15
  skill: [simmer]
  cue: تبدأ الخضار تلين.
- do: نضيف الكبة وعصير الليمون والنعناع المجفف، ونطهو على نار هادئة 25 دقيقة.
  add: [lemon-juice 120 ml, dried-mint 1 tbsp]
  timer: 25
  cue: لا أثر للون الوردي في الحشوة.
