title: سلّو
aliases: [السفوف, الزميتة, Sellou]
about: دقيق محمص باللوز والسمسم والعسل، يُحضَّر لرمضان وللنفساء ويؤكل بالملعقة.
course: sweet
labels: [classic, ramadan]
serves: 16
minutes: {prep: 30, cook: 55}
equipment: [فرن, محضرة طعام]
picture: tray-sweet brown dome
steps:
- do: نحمّص الدقيق في فرن مسخَّن إلى 180 درجة 40 دقيقة ونقلّبه مرارًا، ثم ننخله.
  add: [flour 400 g]
  timer: 40
  skill: [toast]
  cue: يصير بلون الرمل الغامق.
- do: نحمّص اللوز والسمسم في صينيتين 10 دقائق، ثم نطحنهما ونبقي بعض اللوز للزينة.
  add: [almond 250 g, sesame 250 g]
  timer: 10
  skill: [toast, blend]
  cue: يصيران ذهبيين.
- do: نذيب الزبدة على نار هادئة 5 دقائق ونزيل رغوتها.
  add: [butter 220 g or olive-oil 180 ml]
  timer: 5
  skill: [melt]
  cue: تصير صافية.
- do: نخلط الدقيق والمطحون بالسكر البودرة والقرفة واليانسون والمستكة والملح، ونفركه بالزبدة والعسل، ثم نكوّمه ونزينه.
  add: [powdered-sugar 100 g, cinnamon 1 tbsp, anise 1 tbsp (مطحون), mastic pinch, salt pinch, honey 100 g]
  skill: [rub-in]
