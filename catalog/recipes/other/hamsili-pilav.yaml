title: أرز بالهامسي
aliases: [هامسيلي بيلاف, أرز بالأنشوجة التركي, Hamsili Pilav]
about: قالب أرز تكسوه أسماك الأنشوجة الطازجة، من أطباق شتاء البحر الأسود.
course: main
serves: 5
minutes: {prep: 60, cook: 55}
equipment: [فرن]
picture: rice-platter golden dome
steps:
- do: ننزع رؤوس السمك وأحشاءه، ونفتح كل سمكة ونسحب عظمها دون فصل شقيها، ونملّحه.
  add: [sardine 1 kg (صغير أو أنشوجة طازجة), salt 1 tsp]
  skill: [clean-seafood, debone]
- do: نشوّح البصل والصنوبر في الزيت 8 دقائق.
  add: [onion 2 (مفروم ناعمًا), pine-nut 30 g optional, olive-oil 5 tbsp]
  timer: 8
  cue: يصير ذهبيًا فاتحًا.
- do: نضيف الأرز والزبيب والبهار والنعناع والملح والماء، ونغطيه على نار هادئة 12 دقيقة.
  add: [short-grain-rice 1.5 cup, raisin 30 g, allspice 1 tsp, dried-mint 2 tsp, salt 1 tsp, water 2.25 cup]
  timer: 12
  cue: يجف الماء.
- do: نبطّن قالبًا مدهونًا بالزيت بالسمك وجلده إلى الخارج، ونملؤه بالأرز ونغطيه بباقي السمك.
  add: [olive-oil 2 tbsp]
- do: نخبزه في فرن مسخّن على 190 درجة 30 دقيقة ونقلبه.
  timer: 30
  cue: يتحمر السمك ويبيضّ لحمه.
