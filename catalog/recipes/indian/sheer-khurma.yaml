title: شير خورما
aliases: [شير خرما, شعيرية العيد بالحليب والتمر, Sheer Khurma]
about: معناه الحليب والتمر، وهو فطور صباح عيد الفطر عند مسلمي الهند.
course: sweet
serves: 6
minutes: {prep: 15, cook: 27}
picture: pudding cream threads
steps:
- do: نقلّب اللوز والفستق والتمر في السمن 3 دقائق ونرفعها.
  add: [sliced-almond 30 g optional, pistachio 25 g optional, date 8 (شرائح), ghee 2.5 tbsp or vegetable-oil]
  timer: 3
  skill: [toast]
  cue: يلين التمر.
- do: نكسر الشعيرية ونحمّصها في السمن نفسه دقيقتين ونرفعها.
  add: [roasted-vermicelli 70 g]
  timer: 2
  cue: يغمق لونها قليلًا.
- do: نغلي الحليب برفق مع السكر والهيل 15 دقيقة.
  add: [milk 1.25 l, sugar 70 g, ground-cardamom 0.5 tsp]
  timer: 15
  skill: [simmer]
  cue: يثخن قليلًا.
- do: نضيف كل ما حمّصناه ونطهو 5 دقائق، ثم نعطّر بماء الورد.
  add: [rose-water 1 tsp]
  timer: 5
  cue: تلين الشعيرية ويبقى القوام سائلًا.
