title: فيرني هندي
aliases: [فرني, مهلبية الأرز الهندية, Phirni]
about: حلوى أرز مجروش تُبرَّد في صحون فخار، وتملأ أسواق رمضان في دلهي ومومباي.
course: sweet
serves: 6
minutes: {prep: 15, cook: 25, wait: 270}
equipment: [خلاط]
picture: pudding yellow
steps:
- do: ننقع الأرز 30 دقيقة، ثم نصفيه ونجرشه مع الماء حتى يصير كالرمل.
  add: [basmati-rice 65 g, water 80 ml]
  wait: 30
  skill: [soak, blend]
- do: نغلي الحليب ونصب الأرز مع الخفق، ونحرّك على نار هادئة 16 دقيقة.
  add: [milk 1 l or coconut-milk]
  timer: 16
  skill: [simmer]
  cue: تلين الحبيبات ويثخن الخليط.
- do: نضيف السكر والزعفران والهيل ونطهو 4 دقائق، ثم ماء الورد.
  add: [sugar 110 g, saffron pinch, ground-cardamom 0.5 tsp, rose-water 1 tsp]
  timer: 4
  cue: يذوب السكر ويعود ثخينًا.
- do: نوزعه في صحون وننثر الفستق، ونبرّده 4 ساعات.
  add: [pistachio 20 g optional]
  wait: 240
  skill: [set]
