title: شوربة الدجاج بالشعيرية والقرفة
aliases: [شوربة شعيرية لبنانية, Lebanese Chicken Vermicelli Soup]
about: مرق دجاج بالقرفة والليمون، يُطبخ في بيوت لبنان لمن أصابه البرد.
course: soup
labels: [ramadan]
serves: 5
minutes: {prep: 10, cook: 55}
picture: noodle-soup yellow
steps:
- do: نغلي الدجاج في الماء وننزع الرغوة، ثم نضيف البصل والقرفة والملح ونطهو 40 دقيقة.
  add: [chicken-pieces 700 g, water 2 l, onion 1, cinnamon-stick 2, salt 1.75 tsp]
  timer: 40
  skill: [simmer, skim]
  cue: ينفصل عن العظم.
- do: نصفي السائل ونفتت الدجاج.
  skill: [drain]
- do: نحمّص الشعيرية في الزبدة 3 دقائق.
  add: [vermicelli 80 g or rice-vermicelli, butter 15 g or olive-oil]
  timer: 3
  skill: [toast]
  cue: تصير ذهبية.
- do: نضيف السائل والدجاج ونغلي 7 دقائق، ثم نضيف البقدونس وعصير الليمون.
  add: [parsley 0.25 (مفروم), lemon-juice 2 tbsp]
  timer: 7
  skill: [boil]
  cue: تطرى الشعيرية.
