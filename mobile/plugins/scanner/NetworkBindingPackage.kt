package ge.carvalue.scanner

import android.net.ConnectivityManager
import com.facebook.react.BaseReactPackage
import com.facebook.react.bridge.NativeModule
import com.facebook.react.bridge.ReactApplicationContext
import com.facebook.react.bridge.ReactContextBaseJavaModule
import com.facebook.react.bridge.ReactMethod
import com.facebook.react.module.model.ReactModuleInfo
import com.facebook.react.module.model.ReactModuleInfoProvider

private const val MODULE_NAME = "NetworkBinding"

class NetworkBindingModule(context: ReactApplicationContext) : ReactContextBaseJavaModule(context) {
  override fun getName(): String = MODULE_NAME

  /** Undoes the bindProcessToNetwork call of react-native-tcp-socket. */
  @ReactMethod
  fun releaseProcessBinding() {
    reactApplicationContext.getSystemService(ConnectivityManager::class.java)?.bindProcessToNetwork(null)
  }
}

class NetworkBindingPackage : BaseReactPackage() {
  override fun getModule(name: String, reactContext: ReactApplicationContext): NativeModule? =
    if (name == MODULE_NAME) NetworkBindingModule(reactContext) else null

  override fun getReactModuleInfoProvider(): ReactModuleInfoProvider = ReactModuleInfoProvider {
    mapOf(
      MODULE_NAME to ReactModuleInfo(
        name = MODULE_NAME,
        className = NetworkBindingModule::class.java.name,
        canOverrideExistingModule = false,
        needsEagerInit = false,
        isCxxModule = false,
        isTurboModule = false,
      ),
    )
  }
}
