title: دجاج حامض حلو
aliases: [دجاج سويت اند ساور, فراخ سويت آند ساور, Sweet and Sour Chicken]
about: طبق كانتوني تُقلّب قطعه المقلية في الصلصة آخر لحظة لتبقى مقرمشة.
course: main
serves: 4
minutes: {prep: 20, cook: 18}
picture: saute red
steps:
- do: نقلّب الدجاج مع البيض والملح، ثم نغلف كل قطعة بالنشا.
  add: [chicken-breast 600 g (مكعبات), egg 1 or water 3 tbsp, salt 1 tsp, cornstarch 100 g]
- do: نقليه في زيت غزير على 175 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 5
  skill: [deep-fry]
  cue: ذهبي وناضج من الداخل.
- do: نشوّح البصل والفلفل الرومي والأناناس في قليل من زيت القلي 3 دقائق.
  add: [onion 1 (مربعات), bell-pepper 2 (مربعات), canned-pineapple 200 g]
  timer: 3
  skill: [saute]
  cue: تلمع الخضار وتبقى متماسكة.
- do: نضيف الكاتشب والخل والسكر والنشا المذاب في الماء ونغليها دقيقتين، ثم نقلّب فيها الدجاج.
  add: [ketchup 5 tbsp, rice-vinegar 4 tbsp, sugar 4 tbsp, cornstarch 2 tsp, water 120 ml]
  timer: 2
  skill: [thicken]
  cue: تغلف الصلصة الملعقة.
