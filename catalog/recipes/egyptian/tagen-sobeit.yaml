title: طاجن سبيط
aliases: [طاجن كاليماري, سبيط بالصلصة, Egyptian Squid Tagen]
about: سبيط يُطهى على مهل مع البصل والشبت حتى يلين، من طواجن الإسماعيلية وبورسعيد.
course: main
serves: 4
minutes: {prep: 30, cook: 65}
equipment: [فرن, طاجن]
picture: tagine red ring
steps:
- do: ننزع أحشاء الحبار وعظمته وجلده، ونشطفه ونقطّعه شرائح.
  add: [squid 1 kg]
  skill: [clean-seafood]
- do: نشوّح البصل والثوم في الزيت، ونضيف الحبار ونقلّب 12 دقيقة.
  add: [onion 3 (شرائح), garlic 6 (مهروس), vegetable-oil 4 tbsp]
  timer: 12
  skill: [saute]
  cue: يقل ماؤه.
- do: ننقله إلى الطاجن مع الطماطم والفلفل الحار والشبت والكمون والملح.
  add: [passata 1.5 cup, green-chili 2, dill 0.5 (مفروم), cumin 2 tsp, salt 1 tsp]
- do: نخبزه مغطى في فرن مسخّن مسبقًا على 180 درجة 50 دقيقة، ونعصر عليه الليمون.
  add: [lemon 1]
  timer: 50
  skill: [bake]
  cue: يُقطع بالشوكة.
