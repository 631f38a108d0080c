title: ليالي لبنان
aliases: [حلى ليالي لبنان, Layali Lubnan]
about: طبقة سميد بالحليب والمستكة تعلوها القشطة، وتُحلّى بالقطر عند الأكل.
course: sweet
labels: [ramadan]
serves: 8
minutes: {prep: 15, cook: 12, wait: 240}
picture: pudding white square
steps:
- do: نحرّك الحليب والسميد والسكر على نار متوسطة 12 دقيقة.
  add: [milk 1 l or oat-milk, semolina 130 g, sugar 50 g]
  timer: 12
  skill: [simmer]
  cue: يثخن ويغلي.
- do: نضيف المستكة مدقوقة وماء الزهر، ونسكبه في طبق ونبرّده ساعة.
  add: [mastic pinch, orange-blossom-water 1 tbsp]
  wait: 60
  skill: [set]
- do: نمدّ القشطة فوقه ونعيده إلى الثلاجة 3 ساعات.
  add: [qishta 350 g or coconut-cream]
  wait: 180
- do: نغطيه بالفستق ونقدّمه مع القطر.
  add: [pistachio 60 g optional (مطحون), sugar-syrup 0.75 cup]
