import javax.inject.Inject

plugins {
    alias(libs.plugins.android.application)
    alias(libs.plugins.kotlin.compose)
}

android {
    namespace = "com.featherturn.wear"
    compileSdk = 36

    defaultConfig {
        applicationId = "com.featherturn.app"
        minSdk = 30
        targetSdk = 36
        // Google Play requires version codes that differ from those of the phone app.
        versionCode = 1_000_001
        versionName = "1.0.0"
    }

    val phoneSigningConfig = signingConfigs.create("phone") {
        storeFile = rootDir.resolve(providers.gradleProperty("featherturn.storeFile").get())
        storePassword = providers.gradleProperty("featherturn.storePassword").get()
        keyAlias = providers.gradleProperty("featherturn.keyAlias").get()
        keyPassword = providers.gradleProperty("featherturn.keyPassword").get()
    }

    buildTypes {
        debug {
            signingConfig = phoneSigningConfig
        }
        release {
            signingConfig = phoneSigningConfig
            isMinifyEnabled = true
            isShrinkResources = true
            proguardFiles(getDefaultProguardFile("proguard-android-optimize.txt"), "proguard-rules.pro")
        }
    }

    compileOptions {
        sourceCompatibility = JavaVersion.VERSION_17
        targetCompatibility = JavaVersion.VERSION_17
    }

    buildFeatures {
        compose = true
    }
}

dependencies {
    implementation(project(":host"))

    implementation(platform(libs.compose.bom))
    implementation(libs.activity.compose)
    implementation(libs.compose.foundation)
    implementation(libs.compose.icons)
    implementation(libs.coroutines.android)
    implementation(libs.coroutines.play.services)
    implementation(libs.health.services)
    implementation(libs.lifecycle.compose)
    implementation(libs.lifecycle.service)
    implementation(libs.play.services.wearable)
    implementation(libs.wear.ambient)
    implementation(libs.wear.foundation)
    implementation(libs.wear.material3)
    implementation(libs.wear.ongoing)

    // Play services pulls in a Fragment version that is too old for registerForActivityResult.
    implementation(libs.fragment)

    // ExerciseClient's signatures name ListenableFuture.
    implementation(libs.guava)

    debugImplementation(libs.compose.tooling)
    debugImplementation(libs.compose.tooling.preview)
    debugImplementation(libs.wear.preview)
}

@UntrackedTask(because = "esbuild finds its own inputs and takes under a second")
abstract class BundleWatchCore : DefaultTask() {
    @get:Internal
    abstract val repositoryDirectory: DirectoryProperty

    @get:OutputDirectory
    abstract val outputDirectory: DirectoryProperty

    @get:Inject
    abstract val execOperations: ExecOperations

    @TaskAction
    fun runBundleScript() {
        val bundleFile = outputDirectory.file("watch-core.js").get().asFile
        val workingDirectory = repositoryDirectory.get().asFile
        execOperations.exec {
            workingDir(workingDirectory)
            commandLine("node", "scripts/bundleWatchCore.js", bundleFile.absolutePath)
        }
    }
}

/** Copies the icons and fonts that the watch shares with the phone app. */
@UntrackedTask(because = "it copies a few small files")
abstract class CopySharedResources : DefaultTask() {
    @get:Internal
    abstract val repositoryDirectory: DirectoryProperty

    @get:Internal
    abstract val sourcePathsByResourcePath: MapProperty<String, String>

    @get:OutputDirectory
    abstract val outputDirectory: DirectoryProperty

    @TaskAction
    fun copyFiles() {
        for ((resourcePath, sourcePath) in sourcePathsByResourcePath.get()) {
            val sourceFile = repositoryDirectory.file(sourcePath).get().asFile
            sourceFile.copyTo(outputDirectory.file(resourcePath).get().asFile, overwrite = true)
        }
    }
}

val repositoryRoot = rootDir.resolve("../..").normalize()
val fontPackages = "node_modules/@expo-google-fonts"
val sharedResources = mapOf(
    "drawable-nodpi/ic_launcher_foreground.png" to "assets/adaptive-icon.png",
    "drawable-nodpi/ic_launcher_monochrome.png" to "assets/monochrome-icon.png",
    "drawable-xxxhdpi/ic_notification.png" to "assets/notification-icon.png",
    "font/barlow_condensed_bold.ttf" to "$fontPackages/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf",
    "font/barlow_medium.ttf" to "$fontPackages/barlow/500Medium/Barlow_500Medium.ttf",
    "font/barlow_semibold.ttf" to "$fontPackages/barlow/600SemiBold/Barlow_600SemiBold.ttf",
)

androidComponents {
    onVariants { variant ->
        val variantName = variant.name.replaceFirstChar { it.uppercase() }
        val bundleTask = tasks.register<BundleWatchCore>("bundle${variantName}WatchCore") {
            repositoryDirectory.set(repositoryRoot)
        }
        val copyTask = tasks.register<CopySharedResources>("copy${variantName}SharedResources") {
            repositoryDirectory.set(repositoryRoot)
            sourcePathsByResourcePath.set(sharedResources)
        }
        variant.sources.assets?.addGeneratedSourceDirectory(bundleTask, BundleWatchCore::outputDirectory)
        variant.sources.res?.addGeneratedSourceDirectory(copyTask, CopySharedResources::outputDirectory)
    }
}
