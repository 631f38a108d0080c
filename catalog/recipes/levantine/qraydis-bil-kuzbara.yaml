title: قريدس بالكزبرة والثوم
aliases: [قريدس بروفنسال لبناني, Lebanese Garlic Shrimp]
about: مازة مطاعم البحر في جبيل وصور.
course: side
serves: 4
minutes: {prep: 12, cook: 6}
picture: saute golden
steps:
- do: نجفف الروبيان ونرشّه بالملح والفلفل الحلبي.
  add: [shrimp 500 g (مقشر), salt 0.75 tsp, aleppo-pepper 1 tsp]
- do: نقلّبه في زيت الزيتون على نار قوية 3 دقائق.
  add: [olive-oil 4 tbsp]
  timer: 3
  skill: [saute]
  cue: يبدأ يتورد.
- do: نضيف الثوم والكزبرة وعصير الليمون ونقلّب دقيقتين.
  add: [garlic 6 (مهروس), cilantro 1 (مفرومة), lemon-juice 3 tbsp]
  timer: 2
  cue: يتقوس ويصير معتمًا.
