title: سمبوسك لبناني باللحمة
aliases: [سمبوسك, سنبوسك شامي, Lebanese Sambousek]
about: أهلّة من عجين هش تُجدل حافتها باليد، من مقبلات رمضان والأعياد.
course: side
labels: [classic, ramadan]
serves: 8
minutes: {prep: 60, cook: 28, wait: 40}
equipment: [شوبك]
picture: turnovers golden crescent
steps:
- do: نفرك الدقيق والملح والسكر بالزيت، ونعجنه بالماء ونريحه 40 دقيقة.
  group: للعجين
  add: [flour 400 g, salt 1 tsp, sugar 1 tsp, vegetable-oil 80 ml, water 180 ml]
  wait: 40
  skill: [knead]
- do: نحمّر اللحم والبصل مع البهارات والملح 12 دقيقة، ثم نضيف الصنوبر ودبس الرمان ونتركه يبرد.
  group: للحشوة
  add: [minced-lamb 400 g, onion 2 (مفروم), seven-spice 1.5 tsp, salt 0.75 tsp, pine-nut 30 g optional, pomegranate-molasses 1 tbsp]
  timer: 12
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نرقّ العجينة ونقطعها دوائر، ونحشوها ونطبقها ونجدل حافتها.
  skill: [roll-dough, seal-pastry]
- do: نقليها على دفعات في زيت حرارته 175 درجة 4 دقائق.
  add: [vegetable-oil]
  timer: 4
  skill: [deep-fry]
  cue: تظهر فقاعات على قشرتها وتصير ذهبية.
