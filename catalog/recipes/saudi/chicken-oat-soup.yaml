title: شوربة شوفان بالدجاج
aliases: [شوربة كويكر بالدجاج, شوربة الشوفان البيضاء, شوربة شوفان بالفراخ, شوربة شوفان بالحليب, Chicken Oat Soup]
about: شوربة بيضاء يثخّنها الشوفان، بقطع دجاج صغيرة وجزر.
course: soup
labels: [ramadan]
serves: 4
minutes: {prep: 10, cook: 35}
picture: soup cream
steps:
- do: نقلّب البصل والدجاج في الزيت على نار متوسطة 6 دقائق.
  add: [onion 1 (مفروم ناعمًا), chicken-breast 300 g (مكعبات صغيرة), vegetable-oil 1.5 tbsp]
  timer: 6
  skill: [saute]
  cue: يشفّ البصل ويبيضّ الدجاج.
- do: نضيف الجزر والهيل والماء والملح، ونغطي ونطهو على نار هادئة 12 دقيقة.
  add: [carrot 1 (مبشور), cardamom 3, water 1.1 l, salt 1.25 tsp]
  timer: 12
  skill: [simmer]
  cue: الدجاج ناضج من الداخل.
- do: ننثر الشوفان ونطهو 12 دقيقة مع التحريك بين حين وآخر.
  add: [oat 80 g or gluten-free-oat]
  timer: 12
  skill: [thicken]
  cue: يذوب الشوفان وتثخن الشوربة.
- do: نضيف الحليب والفلفل الأسود، ونسخّنها دقيقتين.
  add: [milk 240 ml or rice-milk, black-pepper 0.25 tsp]
  timer: 2
  cue: تسخن دون أن تفور.
