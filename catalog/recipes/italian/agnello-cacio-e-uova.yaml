title: لحم غنم بالجبن والبيض
aliases: [ضاني أبروتسو بالليمون, Agnello Cacio e Uova]
about: طبق الربيع في أبروتسو، يُعقد مرقه بالبيض وجبن الغنم.
course: main
serves: 4
minutes: {prep: 15, cook: 80}
picture: stew yellow
steps:
- do: نحمّر اللحم مع البصل وإكليل الجبل في زيت الزيتون على نار عالية 10 دقائق.
  add: [lamb 800 g (مكعبات), onion 1 (مفروم), fresh-rosemary 1, olive-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر اللحم.
- do: نضيف الماء والملح، ونغطي على نار هادئة 65 دقيقة.
  add: [water 400 ml, salt 0.75 tsp]
  timer: 65
  skill: [stew]
  cue: يطرى اللحم ويبقى مرق قليل.
- do: نخفق البيض مع البيكورينو وعصير الليمون والفلفل، ونصبه ونحرك على أهدأ نار 3 دقائق.
  add: [egg 3, pecorino 60 g, lemon-juice 2 tbsp, black-pepper 0.5 tsp]
  timer: 3
  skill: [whisk]
  cue: ينعقد البيض حول القطع.
