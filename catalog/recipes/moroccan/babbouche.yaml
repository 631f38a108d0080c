title: الببوش المغربي
aliases: [غلالة, حساء الحلزون, Moroccan Snail Soup]
about: حلزون في مرق أعشاب داكن، يُشرب من عربات الشارع في ليالي البرد.
course: soup
serves: 6
minutes: {prep: 30, cook: 100}
picture: soup dark
steps:
- do: نرمي الميت من الحلزون، ونغسل الباقي بالملح والخل مرات حتى تزول لزوجته.
  add: [snail 1 kg (من مزرعة ومصوَّم), salt 2 tbsp, vinegar 100 ml]
- do: نغليه في ماء وفير 10 دقائق، ثم نرمي الماء ونشطفه.
  add: [water]
  timer: 10
  skill: [blanch]
  cue: تطفو الرغوة.
- do: نضعه في الماء مع عرق السوس وبشر البرتقال والنعناع والبهارات والملح، ونطهوه مغطى على نار هادئة 90 دقيقة.
  add: [water 2.5 l, licorice 1 tsp, orange-zest 1 tbsp, mint 0.25, dried-thyme 1 tbsp, anise 1 tbsp, caraway 2 tsp, bay-leaf 3, dried-chili 1, ras-el-hanout 1 tsp, salt 2 tsp]
  timer: 90
  skill: [simmer]
  cue: يغمق المرق ويخرج الحلزون من قوقعته بسهولة.
- do: نقدمه بمرقه المصفى، ونخرجه بأعواد الأسنان.
  add: [toothpick 6]
