title: حساء البطاطس بفليو
aliases: [بطاطا بفليو, Moroccan Potato Soup with Wild Mint]
about: مرق بطاطس شتوي يُعطَّر تقليديًا بفليو، ويحل محله هنا النعناع لأن فليو لا يناسب الحوامل والأطفال.
course: soup
serves: 4
minutes: {prep: 15, cook: 35}
picture: soup yellow
steps:
- do: نقلّب البطاطس والثوم والطماطم في زيت الزيتون مع البهارات والملح 5 دقائق.
  add: [potato 700 g (مكعبات), garlic 4, tomato 1 (مبشورة), olive-oil 4 tbsp, turmeric 1 tsp, paprika 1 tsp, black-pepper 0.5 tsp, salt 1.5 tsp]
  timer: 5
  skill: [saute]
  cue: تتلون البطاطس.
- do: نضيف الماء ونطهو 25 دقيقة، ثم نهرس بعض المكعبات في القدر.
  add: [water 1.1 l]
  timer: 25
  skill: [simmer]
  cue: تلين البطاطس.
- do: نفرك النعناع المجفف فوقه ونكمل 5 دقائق.
  add: [dried-mint 1 tbsp]
  timer: 5
  cue: تفوح رائحته ويثخن المرق.
