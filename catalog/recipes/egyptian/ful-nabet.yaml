title: شوربة فول نابت
aliases: [فول نابت, Sprouted Fava Soup]
about: فول يُنبَّت أيامًا ثم يُسلق بالكمون، يُوزَّع في الموالد ويُطبخ للمريض.
course: soup
serves: 5
minutes: {prep: 15, cook: 65, wait: 4320}
picture: soup cream
steps:
- do: ننقع الفول 24 ساعة ونغيّر ماءه مرتين.
  add: [fava-bean 350 g]
  wait: 1440
  skill: [soak]
- do: نصفيه ونغطيه بفوطة مبللة في مكان معتدل 48 ساعة، ونشطفه صباحًا ومساءً حتى تبرز براعمه. نرميه إن صار لزجًا أو تغيرت رائحته.
  wait: 2880
- do: نشطفه ونغليه في الماء مع البصل والثوم، ثم نتركه نصف مغطى على نار هادئة 60 دقيقة.
  add: [water 2 l, onion 1, garlic 5]
  timer: 60
  skill: [simmer]
  cue: تُهرس الحبة بسهولة وتنزلق قشرتها.
- do: نضيف الكمون والملح والزيت وعصير الليمون.
  add: [cumin 2 tsp, salt 2 tsp, vegetable-oil 1 tbsp, lemon-juice 3 tbsp]
