title: سليق
aliases: [سليق طائفي, سليق دجاج, Saleeg]
about: أرز الطائف الأبيض اللين، يُطبخ بالمرق والحليب ويُعطَّر بالمستكة.
course: main
labels: [classic, guests]
serves: 5
minutes: {prep: 15, cook: 100}
equipment: [فرن]
picture: rice-platter white
steps:
- do: نسلق الدجاج في الماء مع البصل والهيل والشيبة والملح ونرفع الرغوة، ثم نغطيه على نار هادئة 45 دقيقة.
  add: [chicken 1.3 kg (أنصاف), water 2.2 l, onion 1, cardamom 6, shaiba 1, salt 1 tbsp]
  timer: 45
  skill: [boil, skim]
  cue: تخرج من الفخذ عصارة صافية.
- do: نرفع الدجاج ونصفي المرق، ونطهو فيه الأرز المغسول على نار متوسطة 30 دقيقة مع التحريك أحيانًا.
  add: [short-grain-rice 450 g]
  timer: 30
  skill: [simmer]
  cue: يتفتح الأرز ويلين جدًا.
- do: نضيف الحليب ونحرك على نار هادئة 10 دقائق.
  add: [milk 2 cup or rice-milk]
  timer: 10
  skill: [simmer]
  cue: يصير كثيفًا ينساب من المغرفة.
- do: نرش الدجاج بالفلفل الأسود ونحمّره تحت الشواية 10 دقائق.
  add: [black-pepper 0.5 tsp]
  timer: 10
  skill: [broil]
  cue: يصير الجلد ذهبيًا.
- do: نذيب المستكة في السمن على نار هادئة ونصبها على السليق، ونفرده ونضع الدجاج فوقه.
  add: [mastic 3, ghee 3 tbsp or vegetable-oil]
  skill: [melt]
  cue: تذوب المستكة وتفوح.
